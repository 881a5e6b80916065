// Compares each local package's codegen spec with its Kotlin and Objective-C++ implementation.
import { FlowParser } from '@react-native/codegen/lib/parsers/flow/parser'

import { listFiles, readText } from './nativeFiles.mjs'

const KOTLIN_TYPES = { BooleanTypeAnnotation: 'Boolean', StringTypeAnnotation: 'String' }
const OBJC_TYPES = { BooleanTypeAnnotation: 'BOOL', StringTypeAnnotation: 'NSString *' }

function readModule(manifestPath) {
  const directory = manifestPath.replace('/package.json', '')
  const { codegenConfig } = JSON.parse(readText(manifestPath))
  const [specPath] = listFiles(`${directory}/${codegenConfig.jsSrcsDir}`, '.js')
  const { modules } = new FlowParser().parseString(readText(specPath), specPath)
  const [{ moduleName, spec }] = Object.values(modules)

  return {
    moduleName,
    codegenConfig,
    methods: spec.methods,
    eventNames: spec.eventEmitters.map(({ name }) => name),
    kotlinSource: readSources(directory, 'Module.kt'),
    objcSource: readSources(directory, 'Module.mm'),
    swiftSource: readSources(directory, '.swift')
  }
}

/** Concatenates the files, with each run of white space reduced to one space. */
function readSources(directory, extension) {
  return listFiles(directory, extension).map(readText).join(' ').replaceAll(/\s+/g, ' ')
}

function returnsPromise({ typeAnnotation }) {
  return typeAnnotation.returnTypeAnnotation.type === 'PromiseTypeAnnotation'
}

function formatKotlinSignature(method) {
  const parameters = method.typeAnnotation.params.map(
    ({ name, typeAnnotation }) => `${name}: ${KOTLIN_TYPES[typeAnnotation.type]}`
  )
  if (returnsPromise(method)) parameters.push('promise: Promise')
  return `override fun ${method.name}(${parameters.join(', ')}) {`
}

function formatObjcSignature(method) {
  const parameters = method.typeAnnotation.params.map(
    ({ name, typeAnnotation }) => `${name}:(${OBJC_TYPES[typeAnnotation.type]})${name}`
  )
  if (returnsPromise(method)) {
    parameters.push('resolve:(RCTPromiseResolveBlock)resolve reject:(RCTPromiseRejectBlock)reject')
  }
  // The method's name takes the position of the first label.
  return `- (void)${method.name}${parameters.join(' ').replace(/^\w+/, '')} {`
}

function listMatches(source, pattern) {
  return [...new Set(Array.from(source.matchAll(pattern), (match) => match[1]))].sort()
}

describe.each(listFiles('modules', 'package.json').map(readModule))('$moduleName', (module) => {
  const { moduleName, codegenConfig, methods, eventNames, kotlinSource, objcSource } = module

  it.each(methods)('implements $name in Kotlin', (method) => {
    expect(kotlinSource).toContain(formatKotlinSignature(method))
  })

  it.each(methods)('implements $name in Objective-C++', (method) => {
    expect(objcSource).toContain(formatObjcSignature(method))
  })

  it.each([
    ['Kotlin', kotlinSource],
    ['Objective-C++', objcSource]
  ])('emits exactly the declared events in %s', (_, source) => {
    const emittedNames = listMatches(source, /emitOn(\w+)/g).map((name) => `on${name}`)

    expect(emittedNames).toEqual([...eventNames].sort())
  })

  it('calls exactly the methods that Swift exposes to Objective-C++', () => {
    const calledNames = listMatches(objcSource, /\[(?:self\.services|_services|\w+Services) (\w+)/g)

    expect(calledNames.filter((name) => name !== 'new')).toEqual(
      listMatches(module.swiftSource, /@objc\(([a-z]\w*)/g)
    )
  })

  it('names its Objective-C class as the module provider', () => {
    expect(objcSource).toContain(
      `@implementation ${codegenConfig.ios.modulesProvider[moduleName]} `
    )
  })

  it('declares its Kotlin class in the package of the generated class', () => {
    expect(kotlinSource).toContain(`package ${codegenConfig.android.javaPackageName} `)
  })
})

it('sends exactly the request methods that the JavaScript adapters register', () => {
  const methodPattern = /["']((?:car|voice|widget)\.[a-z]\w+)["']/g
  const adapterSource = ['carDisplay', 'voiceAssistant', 'widgetHost']
    .map((name) => readText(`src/device/${name}.js`))
    .join(' ')
  const nativeSource = readSources('modules', '.swift') + readSources('modules', '.kt')

  expect(listMatches(nativeSource, methodPattern)).toEqual(
    listMatches(adapterSource, methodPattern)
  )
})
