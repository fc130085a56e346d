// In a browser each gesture listens on its own element, so the root is a plain view.
import { View } from 'react-native';

export default View;
