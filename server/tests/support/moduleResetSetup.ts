import { vi } from 'vitest';

// Test files share a process. Each one evaluates the project's modules again, which gives it its
// own database and server, while the libraries stay loaded.
vi.resetModules();
