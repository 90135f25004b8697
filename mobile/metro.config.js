const {getDefaultConfig} = require('expo/metro-config')

const trimZod = require('./config/trimZod')

const config = getDefaultConfig(__dirname)

// A module runs when it is first used, so launch pays only for Home.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
})

const trimmedZod = trimZod()

config.resolver.resolveRequest = (context, name, platform) => {
  // Development keeps the whole library, so that a newly used member needs no restart.
  if (name === 'zod/mini' && !context.dev) return {type: 'sourceFile', filePath: trimmedZod}
  return context.resolveRequest(context, name, platform)
}

module.exports = config
