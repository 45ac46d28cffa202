import {once} from 'node:events';
import {createServer} from 'node:net';
import {connect} from '../../server/src/database/connect';

const POOL_SIZE = 10;

/** PostgreSQL's AuthenticationOk and ReadyForQuery messages. */
const STARTUP_RESPONSE = 'R\0\0\0\x08\0\0\0\0Z\0\0\0\x05I';

function disconnectAtFirstQuery(socket) {
  socket.once('data', () => {
    socket.write(STARTUP_RESPONSE);
    socket.once('data', () => socket.end());
  });
}

test('a connection lost during its setup frees its slot in the pool', async () => {
  const mockPostgres = createServer(disconnectAtFirstQuery).listen(0, '127.0.0.1').unref();
  await once(mockPostgres, 'listening');
  const db = connect(`postgresql://user@127.0.0.1:${mockPostgres.address().port}/leadline`);

  for (let index = 0; index <= POOL_SIZE; index++) {
    await expect(db.selectFrom('clock').selectAll().execute()).rejects.toThrow(
      'Connection terminated unexpectedly',
    );
  }

  await db.destroy();
  mockPostgres.close();
});
