import DiscoverScreen from '../../screens/discover/DiscoverScreen';
import GymDetailScreen from '../../screens/discover/GymDetailScreen';

export default [
  { name: 'Discover', path: 'discover', access: 'guest', component: DiscoverScreen },
  { name: 'GymDetail', path: 'gyms/:gymId', access: 'guest', component: GymDetailScreen },
  { name: 'SaveGym', path: 'gyms/:gymId/save', access: 'user' },
  { name: 'Saved', path: 'saved', access: 'user' },
  { name: 'Compare', path: 'compare/:gymIds', access: 'guest' },
];
