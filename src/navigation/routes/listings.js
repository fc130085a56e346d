export default [
  { name: 'MyGym', path: 'my-gym', access: 'user', load: () => import('../../screens/listings/MyGymScreen') },
  {
    name: 'CreateGym',
    path: 'my-gym/create',
    access: 'user',
    load: () => import('../../screens/listings/CreateGymScreen'),
  },
  {
    name: 'EditListing',
    path: 'my-gym/edit/:section',
    access: 'owner',
    load: () => import('../../screens/listings/EditListingScreen'),
  },
  {
    name: 'GymPhotos',
    path: 'my-gym/photos',
    access: 'owner',
    load: () => import('../../screens/listings/GymPhotosScreen'),
  },
  {
    name: 'GymCurrency',
    path: 'my-gym/currency',
    access: 'owner',
    load: () => import('../../screens/listings/GymCurrencyScreen'),
  },
  {
    name: 'GymPreview',
    path: 'my-gym/preview',
    access: 'owner',
    load: () => import('../../screens/listings/GymPreviewScreen'),
  },
  { name: 'Plans', path: 'plans', access: 'owner', load: () => import('../../screens/listings/PlansScreen') },
];
