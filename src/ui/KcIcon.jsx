import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static'

import { colors } from '../styles'

/** A decorative Material Design icon. The control that contains it carries the label. */
export function KcIcon({ name, size = 24, color = colors.secondary }) {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
}
