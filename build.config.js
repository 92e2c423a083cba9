const { existsSync } = require('node:fs')
const { join } = require('node:path')

// Xcode and Android Studio do not inherit the shell's environment, so .env is read as well.
const envFilePath = join(__dirname, '.env')
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath)
process.env.APP_VERSION = require('./package.json').version

/** Names of the environment variables that are compiled into the app. */
exports.buildVariables = ['APP_VERSION', 'BOOTHNOTE_API_URL', 'SENTRY_DSN']
