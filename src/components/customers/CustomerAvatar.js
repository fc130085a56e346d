// A customer's photo, or their initials.
import { StyleSheet } from 'react-native';
import { Avatar } from '..';
import PrivatePhoto from '../photos/PrivatePhoto';

export default function CustomerAvatar({ customer, ...avatarProps }) {
  return (
    <Avatar name={customer.name} {...avatarProps}>
      {customer.photoId && <PrivatePhoto photoId={customer.photoId} style={StyleSheet.absoluteFill} />}
    </Avatar>
  );
}
