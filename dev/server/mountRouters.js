import { importDefault, listModules } from '../stack/files.js';

/** Mounts each dev/server/routes/*.js, which default-exports `(dependencies) => expressRouter`. */
export async function mountRouters(app, dependencies) {
  for (const { path } of listModules('dev/server/routes')) {
    const createRouter = await importDefault(path);
    app.use(createRouter(dependencies));
  }
}
