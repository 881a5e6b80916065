import { KcList } from '../../ui'

import { StationRow } from './StationRow'

const getStationId = (station) => station.id
const renderStation = ({ item: station }) => <StationRow station={station} />

export function StationList({ stations, ...listProps }) {
  return (
    <KcList data={stations} keyExtractor={getStationId} renderItem={renderStation} {...listProps} />
  )
}
