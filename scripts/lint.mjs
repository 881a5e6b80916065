import { SERVER_DIRECTORY } from '../dev/paths.mjs'

import { filterSteps, runSteps } from './runSteps.mjs'

const GOLANGCI_LINT_PACKAGE = 'github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0'

const STEPS = [
  { name: 'eslint', command: ['eslint', '--max-warnings', '0', '.'] },
  { name: 'prettier', command: ['prettier', '--check', '.'] },
  { name: 'knip', command: ['knip', '--no-progress'] },
  { name: 'native', command: ['npm', 'run', '--silent', 'lint:native'] },
  { name: 'generated', command: ['npm', 'run', '--silent', 'api:generate', '--', '--check'] },
  { name: 'go vet', command: ['go', 'vet', './...'], cwd: SERVER_DIRECTORY },
  { name: 'go mod tidy', command: ['go', 'mod', 'tidy', '-diff'], cwd: SERVER_DIRECTORY },
  {
    name: 'golangci-lint',
    command: ['go', 'run', GOLANGCI_LINT_PACKAGE, 'run', '--allow-parallel-runners'],
    cwd: SERVER_DIRECTORY
  }
]

await runSteps(filterSteps(STEPS, process.argv.slice(2)))
