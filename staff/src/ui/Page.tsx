import {Box, Card, Stack, Typography} from '@mui/material'
import {useEffect, type ReactElement, type ReactNode} from 'react'

interface Props {
  title: string
  caption?: ReactNode
  actions?: ReactNode
  children?: ReactNode
}

export function Row({children}: {children: ReactNode}): ReactElement {
  return (
    <Box sx={{display: 'flex', flexWrap: 'wrap', alignItems: 'center', gap: 1}}>{children}</Box>
  )
}

function Heading({level, title, caption, actions}: Props & {level: 'h1' | 'h2'}): ReactElement {
  return (
    <Row>
      <Box sx={{flex: '1 1 16rem', minWidth: 0, overflowWrap: 'anywhere'}}>
        <Typography variant={level}>{title}</Typography>
        {caption && (
          <Typography variant="body2" color="textSecondary" component="div" sx={{mt: 0.5}}>
            {caption}
          </Typography>
        )}
      </Box>
      <Row>{actions}</Row>
    </Row>
  )
}

export function Page({children, ...heading}: Props): ReactElement {
  useEffect(() => {
    document.title = `${heading.title} · Roadside`
  }, [heading.title])
  return (
    <Stack spacing={2} useFlexGap>
      <Heading level="h1" {...heading} />
      {children}
    </Stack>
  )
}

/** A titled card. Its children reach its edges, as rows and tables do. */
export function Section({children, ...heading}: Props): ReactElement {
  return (
    <Card component="section">
      <Box sx={{p: 2}}>
        <Heading level="h2" {...heading} />
      </Box>
      {children}
    </Card>
  )
}

/** One of a card's rows: what it is at the left, and what can be done at the right. */
export function Line({children, end}: {children: ReactNode; end?: ReactNode}): ReactElement {
  return (
    <Box sx={{px: 2, py: 1.5, '* + &': {borderTop: 1, borderColor: 'divider'}}}>
      <Row>
        <Box sx={{flex: '1 1 14rem', minWidth: 0, overflowWrap: 'anywhere'}}>{children}</Box>
        <Row>{end}</Row>
      </Row>
    </Box>
  )
}

export function Soft({children}: {children: ReactNode}): ReactElement {
  return (
    <Typography variant="body2" color="textSecondary" component="div">
      {children}
    </Typography>
  )
}
