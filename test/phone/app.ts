import { bridge } from '@/lib/platform/engine/bridge/appSide';

/** Runs the phone's engine bundle in Chromium, behind the string bridge. Returns the page that stands for the web view. */
export const startEngine = () => (globalThis as any).openWebView(bridge);

export const fixtures: typeof import('../fixtures') = (globalThis as any).fixtures;
