import { startStandInServer } from './server';

const DEFAULT_PORT = 8000;

void startStandInServer(Number(process.env.PORT ?? DEFAULT_PORT)).then(
  ({ url }) => console.log(`The stand-in API is listening on ${url}`)
);
