import {Autocomplete, Box, TextField} from '@mui/material'
import {latitude, longitude} from '@roadside/core/content/fields/numbers'
import {allPlaces, type Place} from '@roadside/core/places/places'
import type {Position} from '@roadside/core/position'
import {searchKey} from '@roadside/core/script'
import {useState, type ReactElement} from 'react'
import {TextInput, useWrappedSource} from 'react-admin'
import {useFormContext, useWatch} from 'react-hook-form'

import {say} from '../../lib/language'
import {fieldLabel} from '../labels'
import {PlaceMap} from '../map/PlaceMap'

const TEXT = {
  find: {sr: 'Пронађи место на мапи', en: 'Find a town on the map'},
  none: {sr: 'Нема таквог места', en: 'No such town'},
}

function placesNamed(places: Place[], {inputValue}: {inputValue: string}): Place[] {
  const wanted = searchKey(inputValue)
  return places.filter(({name}) => searchKey(`${name.sr} ${name.en}`).includes(wanted)).slice(0, 8)
}

/** A tap on the map, a town's name or typed coordinates: each sets `lat` and `lon`. */
export function PlaceInput({
  source,
  height,
}: {
  source: string
  height: string | object
}): ReactElement {
  const prefix = source && `${source}.`
  const names = [useWrappedSource(`${prefix}lat`), useWrappedSource(`${prefix}lon`)] as const
  const {setValue} = useFormContext()
  const [typedLat, typedLon] = useWatch({name: names})
  const [town, setTown] = useState<Place | null>(null)
  const [lat, lon] = [latitude.read(typedLat), longitude.read(typedLon)]
  const position = typeof lat === 'number' && typeof lon === 'number' ? {lat, lon} : undefined

  function place({lat, lon}: Position): void {
    const options = {shouldDirty: true, shouldValidate: true}
    setValue(names[0], Number(lat.toFixed(5)), options)
    setValue(names[1], Number(lon.toFixed(5)), options)
  }

  return (
    <div>
      <Autocomplete
        size="small"
        autoHighlight
        forcePopupIcon={false}
        options={allPlaces()}
        filterOptions={placesNamed}
        getOptionLabel={({name}) => say(name)}
        getOptionKey={({lat, lon}) => `${lat} ${lon}`}
        noOptionsText={say(TEXT.none)}
        value={town}
        onChange={(_, chosen) => {
          setTown(chosen)
          if (chosen) place(chosen)
        }}
        renderInput={(field) => <TextField {...field} label={say(TEXT.find)} />}
      />
      <Box sx={{height, my: 1}}>
        <PlaceMap position={position} closeUpOf={town} onTap={place} />
      </Box>
      <Box sx={{display: 'flex', gap: 1.5}}>
        {['lat', 'lon'].map((name) => (
          <TextInput
            key={name}
            source={prefix + name}
            label={fieldLabel(name)}
            isRequired
            autoComplete="off"
          />
        ))}
      </Box>
    </div>
  )
}
