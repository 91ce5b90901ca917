<!doctype html>
<title>Admin page</title>
