import accepted from '../assets/sounds/accepted.wav?inline';
import refused from '../assets/sounds/refused.wav?inline';
import warning from '../assets/sounds/warning.wav?inline';

const SOUNDS = {
  accepted: new Audio(accepted),
  warning: new Audio(warning),
  refused: new Audio(refused),
};

// A browser refuses to play before the first tap.
export const playSound = outcome => SOUNDS[outcome].play().catch(() => {});
