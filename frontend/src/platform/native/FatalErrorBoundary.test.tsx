import { describe, expect, it, jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { FatalErrorBoundary } from './FatalErrorBoundary';

const renderError = new SyntaxError('Cannot parse: I met Meera');

function FailingComponent(): never {
  throw renderError;
}

describe('FatalErrorBoundary', () => {
  it('passes a render error to the global handler as fatal', () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    const globalHandler = jest.fn();
    ErrorUtils.setGlobalHandler(globalHandler);

    render(<FailingComponent />, { wrapper: FatalErrorBoundary });

    expect(globalHandler.mock.calls).toEqual([[renderError, true]]);
  });
});
