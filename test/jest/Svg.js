// Metro turns an imported .svg file into a component; Jest has no such step.
export { default } from 'react-native-svg';
