// The library's own mock renders a modal in place. The real one, like this, renders it at the provider.
import { Fragment, useId, useImperativeHandle, useLayoutEffect } from 'react';
import { create } from 'zustand';

const useContentsById = create(() => ({}));

export function BottomSheetModal({ ref, children }) {
  const id = useId();
  useImperativeHandle(ref, () => ({ present: () => {} }));
  useLayoutEffect(() => {
    useContentsById.setState({ [id]: children });
    return () => useContentsById.setState({ [id]: null });
  }, [id, children]);
  return null;
}

export function BottomSheetModalProvider({ children }) {
  const contentsById = useContentsById();
  return (
    <>
      {children}
      {Object.entries(contentsById).map(([id, content]) => (
        <Fragment key={id}>{content}</Fragment>
      ))}
    </>
  );
}
