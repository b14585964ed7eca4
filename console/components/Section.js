/** A titled part of a page. The first on each page is its `main` one. */
export default function Section({ main, title, about, actions, children }) {
  const Title = main ? 'h1' : 'h2';
  return (
    <section className="stack">
      {main && <title>{`${title} · Administration`}</title>}
      <div className="heading">
        <div>
          <Title>{title}</Title>
          {about && <p className="muted">{about}</p>}
        </div>
        {actions && <div className="row">{actions}</div>}
      </div>
      {children}
    </section>
  );
}
