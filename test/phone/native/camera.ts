// The native modules and views of expo-camera, expo-gl, expo-image-picker and expo-image-manipulator.
const nativeCamera = {
  /** What the back camera sees of an unturned phone's world: a full photo, and the same scene small. Null gives no frames. */
  scene: null as null | { jpeg: Uint8Array; width: number; height: number; rgba: ArrayLike<number> },
  /** The props of the camera view, while one is mounted. */
  view: null as any,
  textures: 0,
  /** The sizes that the system's decoder finds, by address. */
  decodedSizes: new Map<string, { width: number; height: number }>(),
  unreleasedImages: 0,
  cached(folder: string, name: string, bytes: Uint8Array) {
    const { Directory, File, Paths } = require('expo-file-system');
    new Directory(Paths.cache, folder).create({ idempotent: true });
    const file = new File(Paths.cache, folder, name);
    file.write(new Uint8Array(bytes));
    return file.uri as string;
  },
  /** Draws one textured rectangle, as OpenGL would. The camera's texture is upright and mirrored, with its top at t = 0. */
  createGl() {
    let corners = new Float32Array();
    const drawing = {
      bufferData: (_: number, data: Float32Array<ArrayBuffer>) => (corners = data),
      endFrameEXP: jest.fn(),
      readPixels(_x: number, _y: number, width: number, height: number, _f: number, _t: number, into: Uint8Array) {
        const { scene } = nativeCamera;
        for (let i = 0; scene && i < width * height; i++) {
          const [x, y] = [(2 * ((i % width) + 0.5)) / width - 1, (2 * (Math.floor(i / width) + 0.5)) / height - 1];
          let [s, t] = [0, 0];
          for (let at = 0; at < corners.length; at += 4) {
            const weight = ((1 + x * corners[at]) * (1 + y * corners[at + 1])) / 4;
            [s, t] = [s + weight * corners[at + 2], t + weight * corners[at + 3]];
          }
          const texel = Math.floor(t * scene.height) * scene.width + Math.floor((1 - s) * scene.width);
          for (let channel = 0; channel < 4; channel++) into[i * 4 + channel] = scene.rgba[texel * 4 + channel];
        }
      },
    };
    return new Proxy<any>(drawing, { get: (target, key) => target[key] ?? (() => ({})) });
  },
};

Object.assign(globalThis, { nativeCamera });

jest.mock('../../../node_modules/expo-camera/build/ExpoCamera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const native = (globalThis as any).nativeCamera;
  let shots = 0;
  return function NativeCameraView(props: any) {
    useImperativeHandle(props.ref, () => ({
      takePicture: async () => ({
        uri: native.cached('Camera', `${++shots}.jpg`, native.scene.jpeg),
        width: 1500,
        height: 2000,
      }),
    }));
    useEffect(() => {
      native.view = props;
      return () => (native.view = null);
    });
    const { onCameraReady } = props;
    useEffect(() => void onCameraReady(), [onCameraReady]);
    return null;
  };
});

jest.mock('../../../node_modules/expo-gl/build/GLView', () => {
  const { Component } = require('react');
  const native = (globalThis as any).nativeCamera;
  class GLView extends Component {
    componentDidMount = () => this.props.onContextCreate((native.gl = native.createGl()));
    createCameraTextureAsync = async () => ({ id: ++native.textures });
    destroyObjectAsync = async () => void native.textures--;
    render = () => null;
  }
  return { GLView };
});

function manipulate(uri: string) {
  let size = nativeCamera.decodedSizes.get(uri)!;
  const context = {
    resize: ({ width }: { width: number }) => (
      (size = { width, height: Math.round((size.height * width) / size.width) }),
      context
    ),
    async renderAsync() {
      nativeCamera.unreleasedImages++;
      const described = ({ format }: any) => Buffer.from(`${format} ${size.width}x${size.height}`);
      return {
        ...size,
        saveAsync: async (options: any) => ({
          uri: nativeCamera.cached('ImageManipulator', 'out.jpg', described(options)),
        }),
        release: () => nativeCamera.unreleasedImages--,
      };
    },
    release() {},
  };
  return context;
}

Object.assign((globalThis as any).expo.modules, {
  ExpoCamera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  ExponentImagePicker: { launchImageLibraryAsync: jest.fn() },
  ExpoImageManipulator: { manipulate },
});
