import { findSyntaxErrors } from './findSyntaxErrors.mjs'

describe.each([
  { language: 'swift', keyword: 'func' },
  { language: 'kotlin', keyword: 'fun' }
])('findSyntaxErrors for $language', ({ language, keyword }) => {
  it('accepts valid source', () => {
    expect(findSyntaxErrors(language, `${keyword} start() {\n  play(1)\n}\n`)).toEqual([])
  })

  it('reports the line of an unexpected token', () => {
    expect(findSyntaxErrors(language, `${keyword} start() {\n  play(1))\n}\n`)).toEqual([2])
  })

  it.each([
    ['parenthesis', `${keyword} start() {\n  play(1\n}\n`],
    ['brace', `${keyword} start() {\n  play(1)\n`]
  ])('reports a missing %s', (_, source) => {
    expect(findSyntaxErrors(language, source)).not.toEqual([])
  })
})
