export { default } from '@sayem314/react-native-keep-awake';
