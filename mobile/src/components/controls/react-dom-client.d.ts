declare module 'react-dom/client' {
  export function createRoot(container: Element): { render(children: React.ReactNode): void; unmount(): void };
}
