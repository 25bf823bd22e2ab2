import { z } from 'zod';

// Zod otherwise probes for `new Function`, which the Content Security Policy forbids.
z.config({ jitless: true });
