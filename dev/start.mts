import { concurrently } from 'concurrently'

console.log(`Boothnote
  Preview  http://localhost:5173
  API      http://127.0.0.1:8080
  Inbox    http://127.0.0.1:8080/dev/inbox
  Metro    http://localhost:8081
  Login    demo@boothnote.example / boothnote-demo
`)

// concurrently signals each whole process tree, which matters because `go run` forwards no signal.
const { result } = concurrently(
  [
    { name: 'api', command: 'go -C server run ./dev', prefixColor: 'green' },
    {
      name: 'metro',
      command: 'react-native start --no-interactive',
      prefixColor: 'cyan',
    },
    {
      name: 'preview',
      command: 'vite --config dev/vite.config.mts',
      prefixColor: 'magenta',
    },
  ],
  { killOthersOn: ['failure', 'success'] }
)

result.catch(() => {
  process.exitCode = 1
})
