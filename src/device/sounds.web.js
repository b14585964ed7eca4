// The server's content security policy refuses inlined media.
import accepted from '../assets/sounds/accepted.wav?no-inline';
import refused from '../assets/sounds/refused.wav?no-inline';
import warning from '../assets/sounds/warning.wav?no-inline';

const SOUNDS = {
  accepted: new Audio(accepted),
  warning: new Audio(warning),
  refused: new Audio(refused),
};

// A browser refuses to play before the first tap.
export const playSound = outcome => SOUNDS[outcome].play().catch(() => {});
