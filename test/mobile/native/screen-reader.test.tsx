import { AccessibilityInfo, Platform } from 'react-native';
import { Field, PinPad } from '@/components/ui';
import { createPhone, renderPart } from '../../support/app';

const ERROR = 'Try again';

test.each([
  ['Field', <Field key="field" label="Amount" error={ERROR} />],
  ['PinPad', <PinPad key="pad" error={ERROR} onComplete={jest.fn()} />],
])(
  '%s announces its error on iOS, and leaves it to the live region on Android',
  async (_, control) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await renderPart(createPhone(), control);

    expect(announce.mock.calls).toEqual(Platform.OS === 'ios' ? [[ERROR]] : []);
  },
);
