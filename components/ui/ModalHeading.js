import { useEffect, useRef } from 'react';
import { useServices } from '../../providers/ServicesContext.js';
import { Text } from './Text.js';

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export function ModalHeading({ style, children }) {
  const { screenReader } = useServices();
  const headingRef = useRef(null);

  useEffect(() => {
    screenReader.focusElement(headingRef.current);
  }, [screenReader]);

  return (
    <Text ref={headingRef} role="heading" variant="section" style={style}>
      {children}
    </Text>
  );
}
