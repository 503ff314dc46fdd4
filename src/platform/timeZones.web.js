// A browser knows every time zone already.
