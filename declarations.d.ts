declare module '*.css';

// drizzle-kit generates this module as JavaScript.
declare module '*/migrations/migrations' {
  const generated: { migrations: Record<string, string> };
  export default generated;
}
