/** Opens the storage in the first argument, and is killed on reaching a statement that holds the second. */
import BetterSqlite3 from 'better-sqlite3';
import pg from 'pg';
import { openDatabase } from '../src/database/open';

const [storage = '', fatal = ''] = process.argv.slice(2);

function deadly<Method extends object>(method: Method): Method {
  return new Proxy(method, {
    apply(target, self, args) {
      if (String(args[0]).includes(fatal)) process.kill(process.pid, 'SIGKILL');
      return Reflect.apply(target as () => unknown, self, args);
    },
  });
}

BetterSqlite3.prototype.prepare = deadly(BetterSqlite3.prototype.prepare);
pg.Client.prototype.query = deadly(pg.Client.prototype.query);
await (await openDatabase(JSON.parse(storage))).close();
