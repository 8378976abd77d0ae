import { font, RADIUS } from '../ui/theme';
import { makeStyles } from '../ui/ThemeProvider';

export const useInputStyles = makeStyles(({ colors, tones, type, control, wide }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: control,
    paddingHorizontal: wide ? 10 : 12,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: tones.blue.text, boxShadow: `0 0 0 1px ${tones.blue.text}` },
  invalid: { borderColor: tones.red.text },
  invalidFocused: { boxShadow: `0 0 0 1px ${tones.red.text}` },
  disabled: { backgroundColor: colors.ground, borderColor: colors.line },
  // Safari on a phone zooms in on any field whose text is under 16 px.
  input: {
    ...font(),
    flex: 1,
    minWidth: 0,
    minHeight: control - 2,
    padding: 0,
    fontSize: wide ? type.body.fontSize : 16,
    color: colors.text,
  },
  mono: font('regular', true),
  multiline: { minHeight: wide ? 68 : 88, paddingVertical: wide ? 6 : 10, textAlignVertical: 'top' },
  button: { marginRight: wide ? -8 : -12, marginVertical: -1 },
}));
