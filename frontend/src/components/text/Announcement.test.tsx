import { expect, it } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { describeOnPlatform } from '../../../dev/jest/platformSuites';
import { Announcement } from './Announcement';

describeOnPlatform('ios', 'Announcement', () => {
  it('does not announce the initial message by default', () => {
    render(<Announcement message="Searching" />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  it('announces a changed message', () => {
    render(<Announcement message="Searching" />);

    screen.rerender(<Announcement message="Reading" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Reading');
  });
});

describeOnPlatform('android', 'Announcement', () => {
  it('leaves the announcement to the live region', () => {
    render(<Announcement message="Searching" isAnnouncedOnMount />);

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });
});
