import type { DOMProps } from 'expo/dom';
import { View } from 'react-native';
import { bridge } from './bridge/appSide';
import EnginePage from './bridge/EnginePage';

// A web view that is not mounted, or has no size, is not run.
const SPECK = { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' } as const;
const DOM: DOMProps = { scrollEnabled: false };

/** The hidden web view whose workers run the engine: Hermes has no JIT, WebAssembly or workers. */
export function EngineView() {
  return (
    <View style={SPECK} aria-hidden>
      <EnginePage hello={bridge.hello} pull={bridge.pull} push={bridge.push} dom={DOM} />
    </View>
  );
}
