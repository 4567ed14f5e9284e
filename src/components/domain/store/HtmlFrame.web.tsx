import { useRef, type SyntheticEvent } from 'react';
import type { HtmlFrameProps } from './HtmlFrame';

const FRAME_STYLE = { border: 0, flex: 1, width: '100%' };

export function HtmlFrame({ title, html, baseUrl }: HtmlFrameProps) {
  const scrollOffset = useRef(0);

  // New HTML reloads the frame, which would otherwise jump away from the section being edited.
  function keepScrollOffset({
    currentTarget: { contentWindow },
  }: SyntheticEvent<HTMLIFrameElement>) {
    contentWindow?.scrollTo(0, scrollOffset.current);
    contentWindow?.addEventListener('scroll', () => (scrollOffset.current = contentWindow.scrollY));
  }

  return (
    <iframe
      title={title}
      srcDoc={html.replace('<head>', `<head><base href="${baseUrl}">`)}
      sandbox="allow-same-origin"
      onLoad={keepScrollOffset}
      style={FRAME_STYLE}
    />
  );
}
