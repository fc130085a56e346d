export default [
  { name: 'MyGym', path: 'my-gym', access: 'user' },
  { name: 'CreateGym', path: 'my-gym/create', access: 'user' },
  { name: 'EditListing', path: 'my-gym/edit/:section', access: 'owner' },
  { name: 'GymPhotos', path: 'my-gym/photos', access: 'owner' },
  { name: 'GymCurrency', path: 'my-gym/currency', access: 'owner' },
  { name: 'GymPreview', path: 'my-gym/preview', access: 'owner' },
  { name: 'Plans', path: 'plans', access: 'owner' },
];
