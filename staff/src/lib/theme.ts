import {
  createTheme,
  useTheme,
  type PaletteColorOptions,
  type Theme,
  type TypographyStyle,
} from '@mui/material'
import {PALETTES, type Palette, type ToneColors} from '@roadside/core/palette'

export const MONO = {
  fontFamily: '"JetBrains Mono Variable", monospace',
  fontVariantLigatures: 'none',
}

const ON_TOUCH = '@media (pointer: coarse)'

export const usePalette = (): Palette => PALETTES[useTheme().palette.mode]

function themeOf(mode: 'light' | 'dark'): Theme {
  const {page, card, well, line, fieldOutline, ink, brand, danger, good, caution, note} =
    PALETTES[mode]
  // Material uses `main` both as text and as a fill, so it is the shade that reads on a card.
  const tone = ({text}: ToneColors): PaletteColorOptions => ({main: text, contrastText: card})
  const bordered = {border: `1px solid ${line}`, borderRadius: 12}
  const forThumbs = {[ON_TOUCH]: {minHeight: 48, minWidth: 48}}
  const heading = (fontSize: string): TypographyStyle => ({
    fontSize,
    fontWeight: 700,
    lineHeight: 1.3,
  })

  return createTheme({
    palette: {
      mode,
      primary: tone(brand),
      secondary: tone(brand),
      error: tone(danger),
      success: tone(good),
      warning: tone(caution),
      info: tone(note),
      background: {default: page, paper: card},
      text: {primary: ink.strong, secondary: ink.soft},
      divider: line,
    },
    shape: {borderRadius: 8},
    typography: {
      fontFamily: '"Inter Variable", sans-serif',
      h1: heading('1.5rem'),
      h2: heading('1.0625rem'),
      h6: heading('1.25rem'),
      button: {textTransform: 'none', fontWeight: 600},
    },
    components: {
      MuiCssBaseline: {
        styleOverrides: {
          'a:focus-visible, [tabindex="0"]:focus-visible, .Mui-focusVisible.MuiButtonBase-root': {
            outline: `2px solid ${brand.text}`,
            outlineOffset: 2,
          },
          // Material sets its fades inline, and does not ask.
          '@media (prefers-reduced-motion: reduce)': {'*': {transition: 'none !important'}},
        },
      },
      MuiPaper: {styleOverrides: {root: {backgroundImage: 'none'}}},
      MuiCard: {defaultProps: {elevation: 0}, styleOverrides: {root: bordered}},
      MuiButtonBase: {defaultProps: {disableRipple: true}},
      MuiButton: {
        defaultProps: {disableElevation: true},
        styleOverrides: {
          root: {
            minHeight: 40,
            paddingInline: 16,
            whiteSpace: 'nowrap',
            '&:active': {opacity: 0.7},
            ...forThumbs,
          },
          sizeSmall: {minHeight: 32, paddingInline: 10},
        },
      },
      MuiIconButton: {styleOverrides: {root: forThumbs}},
      MuiListItemButton: {styleOverrides: {root: forThumbs}},
      MuiToggleButton: {styleOverrides: {root: forThumbs}},
      MuiLink: {defaultProps: {underline: 'hover'}},
      MuiTextField: {
        defaultProps: {variant: 'outlined', size: 'small', fullWidth: true, margin: 'dense'},
      },
      // A field is 48 points high under a thumb, and its label stays in the middle.
      MuiInputLabel: {
        styleOverrides: {root: {[ON_TOUCH]: {'&:not(.MuiInputLabel-shrink)': {top: 4}}}},
      },
      MuiOutlinedInput: {
        styleOverrides: {
          root: {backgroundColor: card, ...forThumbs},
          input: {[ON_TOUCH]: {'&:not(textarea)': {paddingBlock: 12.5}}},
          multiline: {[ON_TOUCH]: {paddingBlock: 12.5}},
          notchedOutline: {borderColor: fieldOutline},
        },
      },
      MuiDialog: {
        defaultProps: {fullWidth: true},
        styleOverrides: {paper: {...bordered, margin: 12, width: '100%'}},
      },
      MuiDialogActions: {
        styleOverrides: {root: {padding: '8px 24px 20px', flexWrap: 'wrap', gap: 8}},
      },
      MuiTableCell: {
        styleOverrides: {
          root: {borderColor: line},
          sizeSmall: {padding: '10px 16px'},
          head: {backgroundColor: well, color: ink.soft, fontWeight: 600, fontSize: '0.8125rem'},
        },
      },
    },
  })
}

export const LIGHT_THEME = themeOf('light')
export const DARK_THEME = themeOf('dark')
