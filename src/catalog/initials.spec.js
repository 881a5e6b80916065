import { getInitials } from './initials'

it.each([
  ['Radio Swiss Jazz', 'RS'],
  ['FIP', 'F'],
  ['radio nova', 'RN'],
  ['101.5 Kiss', '1K'],
  ['"Beach" - (Radio)', 'BR'],
  ['🕺 Générations R&B', 'GR'],
  ['1️⃣ ℹ️ Info Radio', 'IR'],
  ['e\u0301cho fm', 'ÉF'],
  ['Русское радио', 'РР'],
  ['中国之声', '中'],
  ['𠮷田 FM', '𠮷F'],
  ['रेडियो क्षितिज', 'रेक्षि'],
  ['★ ★', ''],
  ['', '']
])('abbreviates %j as %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
