import type { ExpoWebGLRenderingContext } from 'expo-gl';
import type { Size, Turn } from '@/lib/model/geometry';
import type { CameraFrame } from './types';

type TexturePoint = [s: number, t: number];

/**
 * Where the screen's top left, top right, bottom left and bottom right lie in expo-gl's camera texture, for each quarter
 * that the device is turned anticlockwise. On both systems the texture is mirrored, and upright for an unturned device.
 */
// prettier-ignore
const CORNERS: Record<Turn, TexturePoint[]> = {
  0: [[1, 0], [0, 0], [1, 1], [0, 1]],
  1: [[0, 0], [0, 1], [1, 0], [1, 1]],
  2: [[0, 1], [1, 1], [0, 0], [1, 0]],
  3: [[1, 1], [1, 0], [0, 1], [0, 0]],
};

const VERTEX_SHADER = `
  attribute vec4 corner;
  varying vec2 at;
  void main() { gl_Position = vec4(corner.xy, 0.0, 1.0); at = corner.zw; }`;

// Four samples a pixel keep a small frame from shimmering.
const FRAGMENT_SHADER = `
  precision highp float;
  uniform sampler2D camera;
  uniform float reach;
  varying vec2 at;
  vec3 near(float x, float y) { return texture2D(camera, at + reach * vec2(x, y)).rgb; }
  void main() {
    gl_FragColor = vec4((near(-1.0, -1.0) + near(1.0, -1.0) + near(-1.0, 1.0) + near(1.0, 1.0)) / 4.0, 1.0);
  }`;

function linkProgram(gl: ExpoWebGLRenderingContext) {
  const program = gl.createProgram();
  for (const [type, source] of [
    [gl.VERTEX_SHADER, VERTEX_SHADER],
    [gl.FRAGMENT_SHADER, FRAGMENT_SHADER],
  ] as const) {
    const shader = gl.createShader(type)!;
    gl.shaderSource(shader, source);
    gl.compileShader(shader);
    gl.attachShader(program, shader);
  }
  gl.linkProgram(program);
  return program;
}

function offscreenTarget(gl: ExpoWebGLRenderingContext, side: number) {
  const [framebuffer, texture] = [gl.createFramebuffer(), gl.createTexture()];
  gl.bindTexture(gl.TEXTURE_2D, texture);
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, side, side, 0, gl.RGBA, gl.UNSIGNED_BYTE, null);
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer);
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0);
  return framebuffer;
}

/** Draws the camera's texture: to the view, or small and into memory. Frames are at most `longSide` each way. */
export function cameraPainter(gl: ExpoWebGLRenderingContext, camera: WebGLTexture, longSide: number) {
  const program = linkProgram(gl);
  const [corner, reach] = [gl.getAttribLocation(program, 'corner'), gl.getUniformLocation(program, 'reach')];
  const [vertices, offscreen] = [gl.createBuffer(), offscreenTarget(gl, longSide)];

  /** `top` is the picture's top edge in clip space: memory is read from the bottom up. */
  function draw(target: WebGLFramebuffer | null, { width, height }: Size, turn: Turn, top: 1 | -1) {
    gl.bindFramebuffer(gl.FRAMEBUFFER, target);
    gl.viewport(0, 0, width, height);
    gl.useProgram(program);
    gl.uniform1f(reach, 0.25 / Math.max(width, height));
    gl.bindBuffer(gl.ARRAY_BUFFER, vertices);
    const corners = CORNERS[turn].flatMap((point, i) => [i % 2 === 0 ? -1 : 1, i < 2 ? top : -top, ...point]);
    gl.bufferData(gl.ARRAY_BUFFER, new Float32Array(corners), gl.DYNAMIC_DRAW);
    gl.enableVertexAttribArray(corner);
    gl.vertexAttribPointer(corner, 4, gl.FLOAT, false, 0, 0);
    // On iOS each frame is a new texture, which samples as black until it has these.
    gl.bindTexture(gl.TEXTURE_2D, camera);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE);
    gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, 4);
  }

  return {
    show(turn: Turn) {
      draw(null, { width: gl.drawingBufferWidth, height: gl.drawingBufferHeight }, turn, 1);
      gl.endFrameEXP();
    },
    /** Null while the texture is empty. A real frame has at least the sensor's noise. */
    read(size: Size, turn: Turn): CameraFrame | null {
      const rgba = new Uint8Array(size.width * size.height * 4);
      draw(offscreen, size, turn, -1);
      gl.readPixels(0, 0, size.width, size.height, gl.RGBA, gl.UNSIGNED_BYTE, rgba);
      for (let green = 1; green < rgba.length; green += 4) if (rgba[green] > 0) return { ...size, rgba };
      return null;
    },
  };
}
