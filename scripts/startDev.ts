import concurrently from 'concurrently';

const httpAddress = process.env.HTTP_ADDRESS ?? '127.0.0.1:8080';
const appPort = process.env.APP_PORT ?? '8081';
const apiUrl = `http://${httpAddress.replace(/^(0\.0\.0\.0)?:/, '127.0.0.1:')}`;

console.log(`App     http://localhost:${appPort}`);
console.log(`Server  ${apiUrl}`);
console.log(
  'Test logins are behind the DEV tab at the right edge of the app. Ctrl-C stops both.\n'
);

const { result } = concurrently(
  [
    { name: 'server', command: 'go -C server run ./dev', env: { HTTP_ADDRESS: httpAddress } },
    {
      name: 'app',
      command: `expo start --web --localhost --port ${appPort}`,
      cwd: 'dev/mobile',
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        // The preview needs no Expo account, device discovery or desktop debugger.
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'] }
);

result.catch(() => {
  process.exitCode = 1;
});
