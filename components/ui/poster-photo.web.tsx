const FILL = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'cover' } as const;

/** A bare image, which costs a scrolling list far less than expo-image. A reused row never shows the one before. */
export function PosterPhoto({ url, blur }: { url: string; blur?: number }) {
  return (
    <img
      key={url}
      src={url}
      alt=""
      decoding="async"
      draggable={false}
      style={blur ? { ...FILL, filter: `blur(${blur}px)` } : FILL}
      onError={({ currentTarget }) => currentTarget.toggleAttribute('hidden', true)}
    />
  );
}
