import { addControls } from './controls';

const listeners = new Set();
let fontScale = Number(new URLSearchParams(location.search).get('fontScale')) || 1;

// On a desktop the page's body is the phone's screen, and is smaller than the window.
const measure = () => ({
  width: document.body.clientWidth,
  height: document.body.clientHeight,
  scale: devicePixelRatio,
  fontScale,
});
let display = measure();

function update() {
  display = measure();
  listeners.forEach((listener) => listener({ window: display, screen: display }));
}

addEventListener('resize', update);
addControls({
  setFontScale(scale) {
    fontScale = scale;
    update();
  },
});

export default {
  get: () => display,
  addEventListener(_type, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  removeEventListener: (_type, listener) => listeners.delete(listener),
};
