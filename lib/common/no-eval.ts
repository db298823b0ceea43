import { z } from 'zod';

// zod would compile schemas with `new Function`, which the web app's content security policy forbids.
z.config({ jitless: true });
