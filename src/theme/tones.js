import { CircleCheck, CircleX, Info, TriangleAlert } from './icons';

const tone = (name, icon) => ({
  icon,
  solid: name,
  text: `${name}Text`,
  tint: `${name}Tint`,
});

/** Each tone's icon and palette entries. */
export const TONES = {
  success: tone('success', CircleCheck),
  warning: tone('warning', TriangleAlert),
  danger: tone('danger', CircleX),
  info: tone('info', Info),
};
