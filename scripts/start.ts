import { join } from 'node:path';
import { serve } from './serve';

const PORT = 8417;

serve(join(__dirname, '../dist'), PORT).then(
  ({ url }) => console.log(`Open ${url}`),
  (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    console.error(
      `Port ${PORT} is taken. The browser keeps your library under this address, so free it and try again.`,
    );
    process.exitCode = 1;
  },
);
