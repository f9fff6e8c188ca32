import cors from 'cors';
import express from 'express';
import { createServer, type Server } from 'node:http';

/** Serves `publicDirectory` with range requests and CORS. The caller starts it with `listen`. */
export function createContentHost(publicDirectory: string): Server {
  const app = express();
  app.use(cors());
  app.use(express.static(publicDirectory));
  return createServer(app);
}
