import {once} from 'node:events';
import {createServer} from 'node:net';
import {connect} from '../../server/src/database/connect';

const POOL_SIZE = 10;

// Messages of PostgreSQL's wire protocol.
const AUTHENTICATION_OK = 'R\0\0\0\x08\0\0\0\0';
const READY_FOR_QUERY = 'Z\0\0\0\x05I';

/** Connects to a mock PostgreSQL that calls `handleQuery` with the socket of each first query. */
async function connectToMock(handleQuery, timeoutMs?: number) {
  const mockPostgres = createServer(socket => {
    socket.once('data', () => {
      socket.write(AUTHENTICATION_OK + READY_FOR_QUERY);
      socket.once('data', () => handleQuery(socket));
    });
  });
  await once(mockPostgres.listen(0, '127.0.0.1').unref(), 'listening');
  const {port} = mockPostgres.address();
  const db = connect(`postgresql://user@127.0.0.1:${port}/leadline`, timeoutMs);
  return {
    runQuery: () => db.selectFrom('clock').selectAll().execute(),
    async close() {
      await db.destroy();
      mockPostgres.close();
    },
  };
}

test('a connection lost during its setup frees its slot in the pool', async () => {
  const {runQuery, close} = await connectToMock(socket => socket.end());

  for (let index = 0; index <= POOL_SIZE; index++) {
    await expect(runQuery()).rejects.toThrow('Connection terminated unexpectedly');
  }

  await close();
});

test('a connection that stops responding times out and frees its slot in the pool', async () => {
  const {runQuery, close} = await connectToMock(socket => socket.write(READY_FOR_QUERY), 20);

  for (let index = 0; index <= POOL_SIZE; index++) {
    await expect(runQuery()).rejects.toMatchObject({code: 'ETIMEDOUT'});
  }

  await close();
});
