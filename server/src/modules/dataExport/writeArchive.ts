import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import { runTransaction } from '../../db/runTransaction';
import type { Scope } from '../../db/scope';
import { sql } from '../../db/sql';
import { listImages, readImage } from './readImages';
import { listExportedTables, readTableCsv } from './readTables';

/** A stalled download must not hold its database connection for ever. */
const DOWNLOAD_TIMEOUT_MS = 30 * 60 * 1000;
const FASTEST_COMPRESSION = 1;

const ARCHIVE_NOTE = `Todos los datos de tu comercio en Persiana, con un archivo por tabla.

Los importes están en centavos: 123450 es $ 1.234,50.
Las cantidades están en milésimas: 1500 es 1,5.
Los porcentajes están en centésimas: 1050 es 10,5 %.
No se incluyen claves, PIN ni credenciales.
`;

/** Streams a ZIP of the business's tables, all as of one moment. */
export function writeArchive(outer: Scope, destination: Writable): Promise<void> {
  return runTransaction(outer, async (scope) => {
    await scope.query(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    const archive = new ZipFile();

    function addEntry(name: string, chunks: AsyncIterable<string | Buffer>): void {
      archive.addReadStreamLazy(
        name,
        { compressionLevel: FASTEST_COMPRESSION },
        (provideStream) => {
          const stream = Readable.from(chunks, { objectMode: false });
          provideStream(
            null,
            stream.on('error', (error) => destination.destroy(error)),
          );
        },
      );
    }

    archive.addBuffer(Buffer.from(ARCHIVE_NOTE), 'LEEME.txt');
    for (const table of await listExportedTables(scope)) {
      addEntry(`${table.name}.csv`, readTableCsv(scope, table));
    }
    for (const { id } of await listImages(scope))
      addEntry(`images/${id}.webp`, readImage(scope, id));
    archive.end();
    await pipeline(archive.outputStream, destination, {
      signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    });
  });
}
