import { act, screen, waitFor } from '@testing-library/react-native';
import { GLView } from 'expo-gl';
import { Dimensions } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

const GL_PARAMETERS = {
  VERSION: 'OpenGL ES 3.0',
  VIEWPORT: [0, 0, 1, 1],
  SCISSOR_BOX: [0, 0, 1, 1],
  MAX_TEXTURE_SIZE: 4096,
};

/** A context without a canvas, like expo-gl's, that accepts every call and draws nothing. A constant is its own name. */
function createGlContext() {
  const members = {
    canvas: undefined,
    drawingBufferWidth: 1,
    drawingBufferHeight: 1,
    getExtension: () => null,
    getParameter: (name: string) => GL_PARAMETERS[name] ?? 16,
    getProgramParameter: (_program: object, name: string) => (name === 'LINK_STATUS' ? true : 0),
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    drawElements: jest.fn(),
    endFrameEXP: jest.fn(),
  };
  return new Proxy(members, {
    get(target, name: string) {
      if (name in target) return target[name];
      return /^[A-Z]/.test(name) ? name : () => ({});
    },
  });
}

/** Sends each pane the native events of a laid-out GLView, and waits for the first frames. */
export async function attachGlContexts() {
  const contexts = screen.UNSAFE_getAllByType(GLView).map(({ props }) => {
    const gl = createGlContext();
    act(() => {
      props.onLayout({ nativeEvent: { layout: Dimensions.get('window') } });
      props.onContextCreate(gl);
    });
    return gl;
  });
  for (const gl of contexts) await waitFor(() => expect(gl.endFrameEXP).toHaveBeenCalled());
  return contexts;
}

/** Moves one finger through `offsets`, which are from the center of the pane. A single offset is a tap. */
export async function touchViewport(...offsets: [number, number][]) {
  const { width, height } = Dimensions.get('window');
  const { handlers } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .map(({ props }) => props.gesture)
    .find(({ handlerName }) => handlerName === 'ManualGestureHandler');
  const events = offsets.map(([x, y]) => ({
    changedTouches: [{ id: 0, x: width / 2 + x, y: height / 2 + y }],
  }));

  await act(async () => handlers.onTouchesDown(events[0]));
  for (const event of events.slice(1)) await act(async () => handlers.onTouchesMove(event));
  await act(async () => handlers.onTouchesUp(events.at(-1)));
}
