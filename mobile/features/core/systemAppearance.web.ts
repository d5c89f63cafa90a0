export function forceSystemScheme(scheme: 'light' | 'dark' | null): void {
  document.documentElement.style.colorScheme = scheme ?? 'light dark';
}

export function setWindowColor(color: string): void {
  document.documentElement.style.backgroundColor = color;
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', color);
}
