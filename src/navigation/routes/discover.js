export default [
  {
    name: 'Discover',
    path: 'discover',
    access: 'guest',
    load: () => import('../../screens/discover/DiscoverScreen'),
  },
  {
    name: 'GymDetail',
    path: 'gyms/:gymId',
    access: 'guest',
    load: () => import('../../screens/discover/GymDetailScreen'),
  },
  {
    name: 'SaveGym',
    path: 'gyms/:gymId/save',
    access: 'user',
    load: () => import('../../screens/discover/SaveGymScreen'),
  },
  { name: 'Saved', path: 'saved', access: 'user', load: () => import('../../screens/discover/SavedScreen') },
  {
    name: 'Compare',
    path: 'compare/:gymIds',
    access: 'guest',
    load: () => import('../../screens/discover/CompareScreen'),
  },
];
