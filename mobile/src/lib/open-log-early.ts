import { phone } from './this-phone';

// Storage is read while the router starts. The app opens the log again, and reports a failure then.
phone.log.open().catch(() => undefined);
