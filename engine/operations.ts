import * as capture from './capture/operations';
import * as exporting from './export/operations';
import * as paperwork from './paperwork/operations';
import * as pdf from './pdf/operations';
import * as photo from './photo/operations';
import * as picture from './picture/operations';
import * as reading from './reading/operations';

/** Everything the app can ask of the engine. Each takes `(input, context)` and deals in plain data and bytes. */
export const operations = { ...capture, ...photo, ...picture, ...reading, ...pdf, ...exporting, ...paperwork };

type Operations = typeof operations;
export type OperationName = keyof Operations;
export type InputOf<Name extends OperationName> = Parameters<Operations[Name]>[0];
export type OutputOf<Name extends OperationName> = Awaited<ReturnType<Operations[Name]>>;
