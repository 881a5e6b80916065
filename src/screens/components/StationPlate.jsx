import { getInitials } from '../../catalog'
import { KcDialPlate } from '../../ui'

export function StationPlate({ station, size }) {
  return (
    <KcDialPlate
      id={station.id}
      initials={getInitials(station.name)}
      logoUrl={station.logoUrl}
      size={size}
    />
  )
}
