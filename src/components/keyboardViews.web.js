// A browser keeps the focused input above the keyboard itself, so plain views do the job.
import { Fragment } from 'react';
import { ScrollView, View } from 'react-native';

export const KeyboardAvoidingView = View;
export const KeyboardAwareScrollView = ScrollView;
export const KeyboardProvider = Fragment;
export const KeyboardStickyView = View;
